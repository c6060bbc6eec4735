import {showToast} from '../../components/Toasts';
import type {Platform} from '../../platform/Platform';
import {FOREIGN_CARD} from '../../utils/wording';

export function refuseForeignCard(platform: Platform): void {
  platform.playHaptic('refused');
  showToast('error', {
    title: FOREIGN_CARD,
    text: 'Ask for the loyalty card in their wallet app.',
  });
}
