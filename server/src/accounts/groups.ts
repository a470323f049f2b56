/** `@Supervisors` and `supervisors` are one group, wherever an administrator names it. */
export function groupName(typed: string): string {
  return typed.trim().replace(/^@/, '').toLowerCase();
}
