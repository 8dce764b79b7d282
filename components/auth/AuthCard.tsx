import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { themedStyles } from '@/constants/styles';
import { radius, size, space } from '@/constants/theme';
import { Card } from '../common/Card';
import { Logo } from '../common/Header';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

interface Props {
  title: string;
  hint: string;
  children: ReactNode;
  below?: ReactNode;
}

/** The centred card of the screens that come before the app itself. */
export function AuthCard({ title, hint, children, below }: Props): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <SafeAreaView style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <Card style={styles.card}>
            <Column gap="xs" style={styles.top}>
              <Logo side={64} />
              <Text role="heading" size="title" bold center>
                {title}
              </Text>
              <Text size="small" muted center>
                {hint}
              </Text>
            </Column>
            {children}
          </Card>
          {below}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.l, padding: space.l },
  card: { width: '100%', maxWidth: size.form, padding: space.xl, borderRadius: radius.xl },
  top: { alignItems: 'center' },
}));
