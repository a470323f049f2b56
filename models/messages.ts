/** Wording that users, their trainers and the tests rely on. */
export const MESSAGES = {
  serverUnreachable: 'Server unreachable',
  licenceInvalid: 'Licence missing or expired',
  serverIncompatible: 'Not a compatible server',
  noApplications: 'No applications are configured for mobile for your account.',
  noEntries: 'No entries yet.',
  workflowNeedsConnection: 'Workflow forms need a connection',
  switchNeedsConnection: 'Connect to switch profile',
  locationDenied: 'Location not permitted',
} as const;
