# What one shift tells the next. The first text field, the summary, is each entry's title.
id: shift-log
name: Shift log
icon: book-open
mobileEnabled: true
keepDays: 30

fieldDefs:
  - key: summary
    label: Summary
    type: text
    required: true
    maxLength: 120

  - key: shift
    label: Shift
    type: choice
    required: true
    display: buttons
    options: [Day, Night]

  - key: steamLoad
    label: Steam load
    type: number
    section: Plant state
    unit: t/h
    min: 0
    max: 100
    warnMax: 60

  - key: boilers
    label: Boilers in service
    type: choice
    section: Plant state
    display: buttons
    multiple: true
    options: [Boiler 1, Boiler 2, Boiler 3]
    default: [Boiler 1, Boiler 2]

  - key: notes
    label: Notes
    type: text
    section: Handover
    hint: Isolations, standby plant and anything left unfinished
    multiline: true

  - key: photos
    label: Photos and video
    type: media
    section: Handover
