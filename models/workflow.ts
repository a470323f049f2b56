import type { Application, Transition, WorkflowState } from './application';

/** How one user stands to one entry. */
export interface Actor {
  isAuthor: boolean;
  groups: string[];
}

export function workflowStateOf(
  application: Application,
  key: string | null,
): WorkflowState | undefined {
  return application.workflow?.states.find((state) => state.key === key);
}

export function isLocked(application: Application, state: string | null): boolean {
  return workflowStateOf(application, state)?.locked ?? false;
}

function transitionsFrom(application: Application, state: string | null): Transition[] {
  const transitions = application.workflow?.transitions ?? [];
  return transitions.filter(({ from }) => state !== null && from.includes(state));
}

/** An entry is open for as long as some transition leads out of its state. */
export function isOpenState(application: Application, state: string | null): boolean {
  return transitionsFrom(application, state).length > 0;
}

export function mayTake(transition: Transition, { isAuthor, groups }: Actor): boolean {
  if (transition.groups.length === 0) return isAuthor;
  return !isAuthor && transition.groups.some((group) => groups.includes(group));
}

export function openTransitions(
  application: Application,
  state: string | null,
  actor: Actor,
): Transition[] {
  return transitionsFrom(application, state).filter((transition) => mayTake(transition, actor));
}

/** An author who could only withdraw an entry under review is not the one it waits for. */
export function isWaitingFor(
  application: Application,
  state: string | null,
  actor: Actor,
): boolean {
  const underReview = transitionsFrom(application, state).some(({ groups }) => groups.length > 0);
  return !(actor.isAuthor && underReview) && openTransitions(application, state, actor).length > 0;
}

export function mayApproveOthers(applications: Application[], groups: string[]): boolean {
  return applications.some(({ workflow }) =>
    workflow?.transitions.some((transition) => mayTake(transition, { isAuthor: false, groups })),
  );
}
