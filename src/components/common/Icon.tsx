import type { LucideIcon } from 'lucide-react-native';

import { colors, type ColorName } from '@/constants/theme';

const ICON_STYLE = { flexShrink: 0 };

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ icon: Glyph, size = 20, color = 'text', strokeWidth = 1.9 }: IconProps) {
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={ICON_STYLE}
    />
  );
}
