import { randomUUID } from 'expo-crypto';
import { type ReactElement, type ReactNode, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ShortcutName } from '@/constants/shortcuts';
import { toFailure } from '@/lib/api/client';
import { showFailure } from '@/lib/forms';
import { feel } from '@/lib/platform/haptics';
import { useKeptThroughLock, useStateThroughLock } from '@/store/drafts/hooks';

import { Button, type ButtonProps } from './button';
import { Confirm, Dialog } from './dialog';
import { KeyHint, ShortcutButton } from './key-cap';
import { ErrorNotice } from './notice';
import { Text } from './text';
import { toast } from './toast';
import { useShortcut } from './use-shortcut';

export interface OpenDialog {
  /** Made when the dialog opens, so that saving again after a lost reply makes no second record. */
  id: string;
  onClose(): void;
}

interface DialogButtonProps extends Omit<ButtonProps, 'onPress'> {
  /** Tells this dialog from the others on the screen, so that it opens again after the lock. */
  subject: string;
  shortcut?: ShortcutName;
  children(dialog: OpenDialog): ReactNode;
}

export function DialogButton({ subject, children, ...button }: DialogButtonProps): ReactElement {
  const [id, setId] = useStateThroughLock<string | undefined>(subject, undefined);
  return (
    <>
      <ShortcutButton kind="secondary" {...button} onPress={() => setId(randomUUID())} />
      {id ? children({ id, onClose: () => setId(undefined) }) : null}
    </>
  );
}

interface FormDialogProps<Typed extends FieldValues, Parsed> extends OpenDialog {
  title: string;
  subtitle: string;
  form: UseFormReturn<Typed, unknown, Parsed>;
  saveLabel?: string;
  savedText: string;
  onSave(values: Parsed): Promise<{ error?: unknown }>;
  children: ReactNode;
}

/** A short form. What was typed outlives a failed save and the lock, and is discarded only after a question. */
export function FormDialog<Typed extends FieldValues, Parsed>(props: FormDialogProps<Typed, Parsed>): ReactElement {
  const { id, title, subtitle, form, saveLabel, savedText, onSave, onClose, children } = props;
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { errors, isSubmitting, isDirty } = form.formState;
  useKeptThroughLock(form, `dialog ${id}`);
  const leave = (): void => (isDirty ? setAsking(true) : onClose());

  const save = form.handleSubmit(async (values) => {
    const { error } = await onSave(values);
    feel(error ? 'refused' : 'saved');
    if (error) return showFailure(form, toFailure(error));
    toast(savedText);
    onClose();
  });

  useShortcut('send', !isAsking && !isSubmitting && (() => save()), { isInDialog: true });

  if (isAsking) {
    return (
      <Confirm
        isDestructive
        {...t('common.leave', { returnObjects: true })}
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    );
  }
  const footer = (
    <>
      <Button
        className="grow"
        label={saveLabel ?? t('common.save')}
        isBusy={isSubmitting}
        trailing={<KeyHint shortcut="send" />}
        onPress={save}
      />
      <Button className="grow" kind="secondary" label={t('common.cancel')} onPress={leave} />
    </>
  );
  return (
    <Dialog title={title} onClose={leave} footer={footer}>
      <Text colour="muted">{subtitle}</Text>
      {children}
      <ErrorNotice text={errors.root?.message} />
    </Dialog>
  );
}
