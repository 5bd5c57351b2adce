import { registerApp } from '@/registerApp';

import { API_PORT } from '../common/ports';
import { createPreviewServices } from './createPreviewServices';
import './preview.css';

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${window.location.hostname}:${API_PORT}`;

registerApp(createPreviewServices(apiUrl));
