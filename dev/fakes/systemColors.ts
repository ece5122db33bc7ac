import type { ColorScheme } from '../../src/types/settings';

interface SystemColors {
  backdrop: string;
  dialog: string;
  text: string;
  separator: string;
  action: string;
  destructiveAction: string;
}

/** For the stand-ins of system dialogs, which the app's own palette does not apply to. */
export const SYSTEM_COLORS: Record<ColorScheme, SystemColors> = {
  light: {
    backdrop: 'rgba(0, 0, 0, 0.35)',
    dialog: '#F2F2F4',
    text: '#000000',
    separator: '#C6C6C8',
    action: '#0062CC',
    destructiveAction: '#C9221A',
  },
  dark: {
    backdrop: 'rgba(0, 0, 0, 0.6)',
    dialog: '#252528',
    text: '#FFFFFF',
    separator: '#48484A',
    action: '#55ABFF',
    destructiveAction: '#FF7A80',
  },
};
