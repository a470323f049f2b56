# A checklist whose follow-up questions depend on earlier answers.
id: safety-inspection
name: Safety inspection
icon: clipboard
mobileEnabled: true
titleField: kind
keepDays: 365

fieldDefs:
  - key: kind
    label: Kind of inspection
    type: choice
    required: true
    options:
      - Area walk-down
      - Fire equipment
      - Safety shower and eyewash
      - Ladders and platforms
      - Machine guards
      - Cold store

  - key: inspectedAt
    label: Inspected at
    type: datetime
    required: true
    default: now

  - key: asset
    label: Asset
    type: asset
    hint: Leave empty for a whole area

  - key: coldStoreTemperature
    label: Cold store temperature
    type: number
    section: Findings
    required: true
    unit: °C
    min: -40
    max: 10
    warnMax: -15
    showWhen: { field: kind, in: [Cold store] }

  - key: hazards
    label: Hazards found
    type: choice
    section: Findings
    multiple: true
    options:
      - Spill or leak
      - Blocked exit
      - Missing guard
      - Trip hazard
      - Poor lighting
      - Damaged insulation

  - key: actionNeeded
    label: Action needed
    type: checkbox
    section: Findings

  - key: action
    label: What must be done
    type: text
    section: Findings
    required: true
    multiline: true
    showWhen: { field: actionNeeded, in: [true] }

  - key: photos
    label: Photos and video
    type: media
    section: Evidence

  - key: location
    label: Location
    type: location
    section: Evidence

  - key: leftSafe
    label: I left the area safe
    type: checkbox
    section: Sign-off
    required: true
