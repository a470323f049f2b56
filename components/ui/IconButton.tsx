import type { ReactNode } from 'react';

import { themedStyles } from '@/context/ThemeContext';
import { RADIUS, SIZE } from '@/styles/layout';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const INK = { header: 'onBrand', box: 'accent', plain: 'secondary' } as const;

interface Props {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `header` sits on the gradient or over a picture, and `box` beside an input. */
  variant?: keyof typeof INK;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={22} color={INK[variant]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: { borderRadius: RADIUS.round, backgroundColor: colors.headerButton },
  box: {
    width: SIZE.control,
    height: SIZE.control,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.iconBox,
  },
  plain: { borderRadius: RADIUS.box },
}));
