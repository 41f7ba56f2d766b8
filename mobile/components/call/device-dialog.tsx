import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Choice } from '@/components/ui/choice';
import { Dialog } from '@/components/ui/dialog';
import type { Devices } from '@/lib/call/devices';
import type { DeviceKind } from '@/lib/call/media';
import { saveDeviceChoice } from '@/lib/call/memory';
import { useDevicesView } from '@/lib/call/use-call';

const KINDS: DeviceKind[] = ['microphone', 'speaker', 'camera'];

/** A choice holds at once, and for later calls in this browser. */
export function DeviceDialog({ devices, onClose }: { devices: Devices; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { options, chosen } = useDevicesView(devices);

  function choose(kind: DeviceKind, id: string): void {
    void devices.choose(kind, id);
    saveDeviceChoice(devices.choice);
  }

  return (
    <Dialog
      title={t('call.devices.title')}
      onClose={onClose}
      footer={<Button label={t('visits.call.done')} onPress={onClose} />}
    >
      {KINDS.map((kind) => {
        const found = options.filter((option) => option.kind === kind).map(({ id, label }) => ({ value: id, label }));
        return (
          found.length > 0 && (
            <Choice
              key={kind}
              isRow
              label={t(`call.devices.${kind}`)}
              options={[{ value: '', label: t('call.devices.system') }, ...found]}
              value={chosen[kind] ?? ''}
              onChange={(id) => choose(kind, id)}
            />
          )
        );
      })}
    </Dialog>
  );
}
