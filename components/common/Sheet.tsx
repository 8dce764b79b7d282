import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useTwoPanes } from '@/constants/styles';
import { radius, size, space } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { Button, IconButton, type ButtonProps } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => void;
  closeLabel?: string;
  confirm?: ButtonProps;
  /** A tap outside does not close it. */
  insistent?: boolean;
  /** Keeps its full height while its contents change. */
  tall?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a dialog on a tablet, open for as long as it is mounted. */
export function Sheet({ title, onClose, closeLabel, confirm, insistent, tall, children }: Props): ReactNode {
  const dialog = useTwoPanes();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { t } = useText();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, dialog && styles.centred]}>
        {!insistent && <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />}
        <View style={[styles.sheet, tall && styles.tall, dialog ? styles.dialog : { paddingBottom: bottom + space.l }]}>
          {!dialog && <View style={styles.handle} />}
          <Text role="heading" size="heading" bold style={styles.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <Row wrap>
            <Button
              grow={1}
              kind="soft"
              tone="neutral"
              label={closeLabel ?? t(confirm ? 'common.notNow' : 'common.close')}
              onPress={onClose}
            />
            {confirm && <Button {...confirm} grow={4} />}
          </Row>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends ButtonProps {
  question: string;
  consequence: string;
  iconOnly?: boolean;
}

/** A button for what cannot be undone: it asks first. */
export function ConfirmButton({ question, consequence, iconOnly, ...button }: ConfirmProps): ReactNode {
  const [asking, setAsking] = useState(false);
  const ask = { ...button, onPress: () => setAsking(true) };
  function onPress(): void {
    setAsking(false);
    button.onPress();
  }
  return (
    <>
      {iconOnly && button.icon ? <IconButton {...ask} icon={button.icon} /> : <Button {...ask} />}
      {asking && (
        <Sheet
          title={question}
          onClose={() => setAsking(false)}
          confirm={{ label: button.label, tone: button.tone === 'danger' ? 'danger' : 'primary', onPress }}
        >
          <Text>{consequence}</Text>
        </Sheet>
      )}
    </>
  );
}

export function RemoveButton({
  name,
  ...props
}: Pick<ConfirmProps, 'consequence' | 'onPress'> & { name: string }): ReactNode {
  const { t } = useText();
  const words = { label: t('common.removeNamed', { name }), question: t('common.removeQuestion', { name }) };
  return <ConfirmButton iconOnly kind="plain" tone="danger" icon="trash-outline" {...words} {...props} />;
}

const useStyles = themedStyles(({ colors, tones }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: size.form + 100,
    maxHeight: '88%',
    gap: space.m,
    padding: space.l,
    paddingTop: space.s,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  tall: { flex: 1 },
  centred: { justifyContent: 'center' },
  dialog: { paddingTop: space.l, borderRadius: radius.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: tones.neutral.fill,
  },
  title: { flexShrink: 0 },
  content: { gap: space.m, paddingBottom: space.xs },
}));
