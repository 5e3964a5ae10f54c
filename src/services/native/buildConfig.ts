import { PRIVACY_URL, SERVER_URL, SUPPORT_URL, TERMS_URL } from '@env';
import { version } from '../../../app.json';
import type { BuildConfig } from '../types';

export function readBuildConfig(): BuildConfig {
  return {
    serverUrl: SERVER_URL.replace(/\/+$/, ''),
    termsUrl: TERMS_URL,
    privacyUrl: PRIVACY_URL,
    supportUrl: SUPPORT_URL,
    appVersion: version,
  };
}
