# Not for mobile: no phone lists it, whatever rights its user has.
id: training-record
name: Training record
icon: award
mobileEnabled: false
visibility: own

fieldDefs:
  - key: course
    label: Course
    type: text
    required: true
    maxLength: 120

  - key: completedAt
    label: Completed at
    type: datetime
    required: true

  - key: duration
    label: Duration
    type: number
    unit: h
    min: 0
    max: 200
    default: 8

  - key: certificate
    label: Certificate
    type: media
