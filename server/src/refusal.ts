import type { z } from 'zod';
import { Problem } from '@/models/problem';

/** A request that the server declines, with the status and code that it answers. */
export class Refusal extends Problem {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
  }
}

export function describeFault({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

export function parseRequest<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(400, 'bad_request', describeFault(parsed.error));
  return parsed.data;
}
