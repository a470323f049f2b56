import { Problem } from '@/models/problem';

export function fileMissing(): Problem {
  return new Problem('The file is no longer on this phone', 'Remove it, then take it again.');
}
