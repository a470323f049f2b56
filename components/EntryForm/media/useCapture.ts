import { useEffect, useState } from 'react';

import { useAction } from '@/components/ui/useAction';
import { useGaugebook } from '@/context/GaugebookContext';
import type { Capture } from '@/device/types';
import type { Problem } from '@/models/problem';
import type { MediaKind } from '@/models/values';

import type { FieldProps } from '../fields/types';
import { useOpenForm } from '../FormContext';

type Setback = 'denied' | 'interrupted' | null;

export interface CaptureFlow {
  /** What the camera gave, until it is kept or dropped. */
  preview: Capture | null;
  setback: Setback;
  problem: Problem | null;
  keeping: boolean;
  take(kind: MediaKind): void;
  keep(capture: Capture): void;
  drop(): void;
}

/** One media field's way from the camera to an attachment. */
export function useCapture({ field, value, onChange }: FieldProps): CaptureFlow {
  const { camera } = useGaugebook().device;
  const { editor, params } = useOpenForm();
  const interrupted = params.interrupted?.fieldKey === field.key ? params.interrupted : undefined;
  const [preview, setPreview] = useState(interrupted?.capture ?? null);
  const [setback, setSetback] = useState<Setback>(
    interrupted?.capture === null ? 'interrupted' : null,
  );

  // Phones are shared, so nothing that was retaken or dropped stays behind.
  useEffect(() => {
    if (preview) return () => camera.discard(preview);
  }, [camera, preview]);

  const keep = useAction(async (capture: Capture) => {
    await editor.keep(field.key, capture);
    setPreview(null);
  });
  const take = useAction(async (kind: MediaKind) => {
    setSetback(null);
    keep.clearProblem();
    onChange(value);
    const result = await editor.capture(field.key, kind);
    if (result === 'denied') setSetback('denied');
    else if (result !== 'cancelled') setPreview(result);
  });

  return {
    preview,
    setback,
    problem: keep.problem ?? take.problem,
    keeping: keep.busy,
    take: take.run,
    keep(capture) {
      take.clearProblem();
      void keep.run(capture);
    },
    drop() {
      if (keep.busy) return;
      keep.clearProblem();
      setPreview(null);
    },
  };
}
