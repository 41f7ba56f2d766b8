import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Choice, type ChoiceProps } from './choice';
import { Dialog } from './dialog';
import type { IconName } from './icon';
import { PickerBox } from './picker-box';

/** One of many options, chosen in a dialog. */
export function Select<Value>({
  options,
  value,
  onChange,
  ...box
}: ChoiceProps<Value> & { icon?: IconName }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  function choose(chosen: Value): void {
    close();
    onChange(chosen);
  }
  return (
    <>
      <PickerBox
        {...box}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Dialog title={box.label} onClose={close}>
          <Choice isRow isLabelHidden label={box.label} options={options} value={value} onChange={choose} />
          <Button kind="secondary" label={t('common.cancel')} onPress={close} />
        </Dialog>
      )}
    </>
  );
}
