# Readings at each pump, with warning limits, trends and two rounds.
id: pump-round
name: Pump round
icon: gauge
mobileEnabled: true
titleField: asset

fieldDefs:
  - key: asset
    label: Asset
    type: asset
    required: true

  - key: bearingTemperature
    label: Bearing temperature
    type: number
    section: Readings
    required: true
    unit: °C
    min: -20
    max: 200
    warnMin: 40
    warnMax: 80
    trend: true

  - key: dischargePressure
    label: Discharge pressure
    type: number
    section: Readings
    required: true
    unit: bar
    min: 0
    max: 100
    warnMin: 6
    warnMax: 9
    trend: true

  - key: vibration
    label: Vibration
    type: number
    section: Readings
    hint: At the drive-end bearing, horizontal
    required: true
    unit: mm/s
    min: 0
    max: 50
    warnMax: 4.5
    trend: true

  - key: seal
    label: Seal
    type: choice
    section: Readings
    required: true
    display: buttons
    options: [Dry, Weeping, Leaking]
    default: Dry

  - key: leakRate
    label: Leak rate
    type: number
    section: Readings
    hint: Count the drops for one minute
    required: true
    unit: drops/min
    min: 0
    showWhen: { field: seal, in: [Leaking] }

  - key: photos
    label: Photos and video
    type: media
    section: Evidence

  - key: location
    label: Location
    type: location
    section: Evidence

  - key: notes
    label: Notes
    type: text
    section: Evidence
    multiline: true
    maxLength: 1000

rounds:
  - name: Water treatment pumps
    everyHours: 24
    startsAt: '06:00'
    timeZone: Europe/London
    assets: [40-P-4010A, 40-P-4010B, 40-P-4020A, 40-P-4020B, 40-P-4030A]

  - name: Main plant pumps
    everyHours: 12
    startsAt: '06:00'
    timeZone: Europe/London
    assets:
      - 10-P-1042A
      - 10-P-1042B
      - 10-P-1044A
      - 10-P-1044B
      - 10-P-1046A
      - 10-P-1046B
      - 10-P-1050A
      - 10-P-1050B
      - 10-P-1052A
      - 10-P-1052B
      - 10-P-1060A
      - 10-P-1060B
      - 10-P-1062A
      - 10-P-1062B
      - 10-P-1070A
      - 10-P-1070B
      - 10-P-1080A
      - 10-P-1080B
      - 10-P-1090A
      - 10-P-1090B
      - 20-P-2210A
      - 20-P-2210B
      - 20-P-2212A
      - 20-P-2212B
      - 20-P-2214A
      - 20-P-2214B
      - 20-P-2220A
      - 20-P-2220B
      - 20-P-2230A
      - 20-P-2230B
      - 20-P-2240A
      - 20-P-2240B
      - 20-P-2250A
      - 20-P-2250B
      - 20-P-2260A
      - 20-P-2260B
      - 20-P-2270A
      - 20-P-2270B
      - 20-P-2280A
      - 20-P-2280B
      - 30-P-3105A
      - 30-P-3105B
      - 30-P-3110A
      - 30-P-3110B
      - 30-P-3115A
      - 30-P-3115B
      - 30-P-3120A
      - 30-P-3120B
      - 30-P-3130A
      - 30-P-3130B
      - 30-P-3140A
      - 30-P-3140B
      - 30-P-3150A
      - 30-P-3150B
      - 30-P-3160A
      - 30-P-3160B
      - 30-P-3170A
      - 30-P-3170B
      - 30-P-3180A
      - 30-P-3180B
