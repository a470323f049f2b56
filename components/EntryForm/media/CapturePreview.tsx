import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProblemNotice } from '@/components/ui/Notice';
import type { Capture } from '@/device/types';

import { MediaStage } from './MediaStage';
import { MediaView } from './MediaView';
import type { CaptureFlow } from './useCapture';

interface Props {
  capture: Capture;
  camera: CaptureFlow;
}

export function CapturePreview({ capture, camera }: Props): ReactNode {
  const { kind, uri } = capture;
  return (
    <MediaStage
      title={`Keep this ${kind}?`}
      onClose={camera.drop}
      footer={
        <>
          <ProblemNotice problem={camera.problem} />
          <ButtonRow>
            <Button
              variant="outline"
              icon="rotate-ccw"
              label="Retake"
              disabled={camera.keeping}
              onPress={() => camera.take(kind)}
            />
            <Button
              icon="check"
              label="Keep"
              busy={camera.keeping}
              onPress={() => camera.keep(capture)}
            />
          </ButtonRow>
        </>
      }
    >
      <MediaView kind={kind} uri={uri} name={`The new ${kind}`} />
    </MediaStage>
  );
}
