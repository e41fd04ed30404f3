import { getApiUrl } from '../apiUrl';
import { createPreviewPlatform } from './createPreviewPlatform';
import './phone.css';
import { PreviewPhone } from './PreviewPhone';
import { setFontScale } from './setFontScale';

const url = new URL(location.href);

setFontScale(Number(url.searchParams.get('fontScale') ?? 1));
window.phone = new PreviewPhone(createPreviewPlatform(getApiUrl()));

// With the `terminated` parameter, the app does not run until a script starts it.
if (url.searchParams.has('terminated')) {
  url.searchParams.delete('terminated');
  history.replaceState(null, '', url);
} else {
  await window.phone.launchApp();
}
