# A request that a supervisor approves, or returns to its author for correction.
id: work-request
name: Work request
icon: tool
mobileEnabled: true
isWorkflow: true
titleField: summary

fieldDefs:
  - key: summary
    label: Summary
    type: text
    required: true
    maxLength: 120

  - key: asset
    label: Asset
    type: asset
    required: true

  - key: priority
    label: Priority
    type: choice
    required: true
    display: buttons
    options: [Routine, Soon, Urgent]
    default: Routine

  - key: trade
    label: Trade
    type: choice
    section: The work
    options: [Mechanical, Electrical, Instruments, Civil, Scaffolding]

  - key: description
    label: Description
    type: text
    section: The work
    hint: What you saw or heard, and since when
    multiline: true

  - key: needsIsolation
    label: Needs isolation
    type: checkbox
    section: The work

  - key: photos
    label: Photos and video
    type: media
    section: Evidence

workflow:
  initial: raised
  states:
    - { key: raised, label: Raised }
    - { key: returned, label: Returned }
    - { key: approved, label: Approved, locked: true }
  transitions:
    - key: approve
      label: Approve
      from: [raised]
      to: approved
      groups: [supervisors]

    - key: return
      label: Return
      from: [raised]
      to: returned
      groups: [supervisors]
      needsComment: true

    # With no groups, a transition is for the entry's author.
    - key: resubmit
      label: Resubmit
      from: [returned]
      to: raised
