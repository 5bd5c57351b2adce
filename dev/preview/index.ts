import { registerApp } from '@/registerApp';

import { API_PORT } from '../common/ports';
import { createPreviewServices } from './createPreviewServices';
import './preview.css';
import { trackFontScale } from './standIns/fontScale';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:${API_PORT}`;

trackFontScale();
registerApp(createPreviewServices(apiUrl));
