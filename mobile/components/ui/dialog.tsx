import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { Button } from './button';
import { Actions } from './card';
import { KeyboardAvoidingView } from './keyboard';
import { RevealContext, useRevealer } from './reveal';
import { Text } from './text';

interface DialogProps {
  title: string;
  onClose(): void;
  /** Buttons that stay in view below a long content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Shown for as long as it is mounted. Escape and Android's back button call `onClose`. */
export function Dialog({ title, onClose, footer, children }: DialogProps): ReactElement {
  const { scrolling, setContent, reveal } = useRevealer();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 items-center justify-center bg-black/60 px-3 py-12">
          <View className="max-h-full w-full max-w-[480px] rounded-[20px] bg-surface">
            <ScrollView keyboardShouldPersistTaps="handled" tabIndex={footer ? 0 : undefined} {...scrolling}>
              <View ref={setContent} className="gap-3 p-5">
                <Text variant="heading" maxFontSizeMultiplier={1.8}>
                  {title}
                </Text>
                <RevealContext value={reveal}>{children}</RevealContext>
              </View>
            </ScrollView>
            {footer ? (
              <View className="border-t border-line px-5 py-3">
                <Actions>{footer}</Actions>
              </View>
            ) : null}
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
