import type { ReactNode } from 'react';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { useTheme } from '@/constants/styles';
import { fonts } from '@/constants/theme';
import type { Role } from '@/domain/accounts';

/** The first letter after any title. A Thai name's is its first consonant, which a vowel may be written before. */
function initialOf(name: string): string {
  const bare = name.replace(/^(คุณ|นางสาว|นาง|นาย|ช่าง)\s*(?=\S\S)/, '');
  return (/[^\sเแโใไ]/u.exec(bare)?.[0] ?? '').toUpperCase();
}

export function Avatar({ name, role, size = 40 }: { name: string; role: Role; size?: number }): ReactNode {
  const { text, tint } = useTheme().tones[role === 'customer' ? 'success' : 'primary'];
  return (
    <PaperAvatar.Text
      aria-hidden
      size={size}
      label={initialOf(name)}
      color={text}
      labelStyle={{ fontFamily: fonts.bold }}
      style={{ backgroundColor: tint }}
    />
  );
}
