export const NEUTRALS = {
  light: {
    background: '#F4F4F7',
    surface: '#FFFFFF',
    fill: '#E9E9EE',
    separator: '#E4E5EA',
    text: '#16171B',
    secondaryText: '#5F626C',
    onAccent: '#FFFFFF',
    raised: '#FFFFFF',
  },
  dark: {
    background: '#0B0C0F',
    surface: '#1A1B20',
    fill: '#26282F',
    separator: '#2C2E36',
    text: '#F3F4F6',
    secondaryText: '#A0A4AF',
    onAccent: '#12112E',
    raised: '#44474F',
  },
};

/** Red means overdue, urgent or destructive; amber needs attention; green is won or done. */
export const HUES = {
  light: {
    indigo: '#4B45DD',
    red: '#BE241B',
    amber: '#8F4E00',
    green: '#0F6E38',
    blue: '#0B5FBE',
    teal: '#096A72',
    pink: '#AB2468',
    violet: '#7238C9',
    gray: '#5F626C',
  },
  dark: {
    indigo: '#9D99FF',
    red: '#FF8078',
    amber: '#F5B04C',
    green: '#56CE8A',
    blue: '#6DB1FF',
    teal: '#4FCBD3',
    pink: '#FF8AC0',
    violet: '#C29BFF',
    gray: '#A0A4AF',
  },
};

export const TINT_OPACITY = { light: 0.12, dark: 0.17 };

/** Returns `foreground` at `opacity` over `background`. All three colors are `#RRGGBB`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = [1, 3, 5].map((start) => {
    const getChannel = (color: string) => parseInt(color.slice(start, start + 2), 16);
    const channel = getChannel(foreground) * opacity + getChannel(background) * (1 - opacity);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
