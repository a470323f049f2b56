import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { formatDateTime } from '@/components/ui/format';
import { Notice, ProblemNotice } from '@/components/ui/Notice';
import { OpenSettingsButton } from '@/components/ui/OpenSettingsButton';
import { useAction } from '@/components/ui/useAction';
import type { LocationFailure } from '@/device/types';
import { formatCoordinates } from '@/models/fieldRules';
import { MESSAGES } from '@/models/messages';
import { locationValueSchema } from '@/models/values';

import { useOpenForm } from '../FormContext';
import { Revealed } from '../Revealed';
import { PickerBox } from './PickerBox';
import type { FieldProps } from './types';

const FAILURES: Record<LocationFailure, { title: string; detail: string }> = {
  denied: {
    title: MESSAGES.locationDenied,
    detail: 'Allow location for Gaugebook in the settings, then tap again.',
  },
  switchedOff: {
    title: 'Location is switched off',
    detail: 'Switch it on in the settings, then tap again.',
  },
  timeout: {
    title: 'No position within 10 seconds',
    detail: 'GPS may find one outdoors or near a window.',
  },
};

export function LocationField({ field, value, error, readOnly, onChange }: FieldProps): ReactNode {
  const { editor } = useOpenForm();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const stamp = locationValueSchema.safeParse(value).data;

  const locate = useAction(async (precise: boolean) => {
    setFailure(null);
    onChange(value);
    const result = await editor.locate(field.key, { precise });
    if (typeof result === 'string') setFailure(result);
  });

  return (
    <>
      <PickerBox
        field={field}
        error={error}
        readOnly={readOnly}
        icon="map-pin"
        busy={locate.busy}
        text={stamp && formatCoordinates(stamp)}
        detail={stamp && `±${Math.round(stamp.accuracyM)} m · ${formatDateTime(stamp.capturedAt)}`}
        placeholder={locate.busy ? 'Finding your position…' : 'Tap to add location'}
        onPress={() => locate.run(false)}
        onClear={() => onChange(undefined)}
      />
      <ProblemNotice problem={locate.problem} />
      {failure && (
        <Revealed>
          <Notice tone="warning" {...FAILURES[failure]}>
            {failure === 'timeout' && (
              <Button
                compact
                icon="crosshair"
                label="Try with GPS"
                onPress={() => locate.run(true)}
              />
            )}
            {failure === 'denied' && <OpenSettingsButton />}
          </Notice>
        </Revealed>
      )}
    </>
  );
}
