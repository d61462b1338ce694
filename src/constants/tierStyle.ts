import type {LucideIcon} from 'lucide-react-native';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Camera from 'lucide-react-native/icons/camera';
import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Heart from 'lucide-react-native/icons/heart';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import Ticket from 'lucide-react-native/icons/ticket';
import Wrench from 'lucide-react-native/icons/wrench';
import type {Tier} from '../types/entities';
import type {AppTheme, ColorPair} from './theme';

export const TIER_ICONS: Record<Tier['icon'], LucideIcon | undefined> = {
  none: undefined,
  star: Star,
  crown: Crown,
  microphone: MicVocal,
  music: Music,
  camera: Camera,
  gem: Gem,
  heart: Heart,
  briefcase: Briefcase,
  wrench: Wrench,
  ticket: Ticket,
  sparkles: Sparkles,
};

/** The text and fill colours of anything that shows a tier. */
export function getTierColors(tierColor: string, theme: AppTheme): ColorPair {
  return {
    foreground: mixColors(tierColor, theme.dark ? '#FFFFFF' : '#000000', 0.62),
    background: mixColors(tierColor, theme.colors.surface, 0.16),
  };
}

/** Both colours are `#RRGGBB`. `weight` is the fraction of `color`. */
function mixColors(color: string, baseColor: string, weight: number) {
  const channels = [1, 3, 5].map(offset => {
    const readChannel = (hex: string) =>
      parseInt(hex.slice(offset, offset + 2), 16);
    return Math.round(
      readChannel(color) * weight + readChannel(baseColor) * (1 - weight),
    );
  });
  return `rgb(${channels.join(', ')})`;
}
