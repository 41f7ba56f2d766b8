import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from './button';
import { Text } from './text';

/** Shown for as long as it is mounted. Escape and Android's back button call `onClose`. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center bg-black/60 px-4 py-12">
          <View className="max-h-full w-full max-w-[480px] rounded-[20px] bg-surface">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 p-5">
              <Text variant="heading">{title}</Text>
              {children}
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  confirm: string;
  cancel?: string;
  isDestructive?: boolean;
  onConfirm(): unknown;
  onCancel(): void;
}

export function Confirm({
  title,
  message,
  confirm,
  cancel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onCancel}>
      <Text className="mb-2">{message}</Text>
      {/* First, so that a second press of Enter confirms nothing. */}
      <Button kind="secondary" label={cancel ?? t('common.cancel')} onPress={onCancel} />
      <Button kind={isDestructive ? 'danger' : 'primary'} label={confirm} onPress={onConfirm} />
    </Dialog>
  );
}
