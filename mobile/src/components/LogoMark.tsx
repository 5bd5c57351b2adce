import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

export function LogoMark({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="2 0 100 100" fill={colors['on-action']}>
      <Path
        fillRule="evenodd"
        d="M85 13C72 11 55 14 43 23C31 32 24 46 23 60Q23 66 22 70C16 75 11 83 12 93C18 93 25 90 28 85C33 89 40 90 45 88C44 81 39 75 33 72C35 66 42 61 52 58C65 55 77 51 85 43Q92 36 95 28Q94.5 26 92.5 27C85 31 78 33 70 32C77 28 83 22 86.5 15.5Q87 13.4 85 13ZM68 20.5a2.3 2.3 0 1 0 4.6 0a2.3 2.3 0 1 0-4.6 0ZM59 23C54 35 60 46 73 45C63 42 58 35 59 23Z"
      />
      <Path d="M59 17L51 10.5L50 15L43 12.5L43 18L35.5 17L37 23L30 23.5L34 35Z" />
      <Path d="M34 35C27 31 21 32 18.5 37C16 43 17 51 20 56L27 56Z" />
      <Path d="M38 64C41 69 46 71 50 70C52 66 52 61 50 56ZM60 53C59 58 60 63 62 66C67 62 70 56 70 49Z" />
    </Svg>
  );
}
