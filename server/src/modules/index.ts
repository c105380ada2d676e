import type { Routes } from '../http/serve';
import { forgetOldAllowances } from '../limits/allowance';
import type { Sweep } from '../sweeps';
import { alertRoutes } from './alerts/routes';
import { sendAlertSms } from './alerts/send-sms';
import { helperRoutes } from './helpers/routes';
import { jobRoutes } from './jobs/routes';
import { liveRoutes } from './live/routes';
import { matchingRoutes } from './matching/routes';
import { expireOffers } from './offers/expire-offers';
import { householdOfferRoutes } from './offers/routes';
import { dropUnusedPhotos } from './photos/queries';
import { photoRoutes } from './photos/routes';
import { forgetOldCodes } from './sign-in/codes';
import { signInRoutes } from './sign-in/routes';
import { forgetOldSessions } from './sign-in/sessions';

export const routes: Routes[] = [
  signInRoutes,
  helperRoutes,
  photoRoutes,
  householdOfferRoutes,
  matchingRoutes,
  liveRoutes,
  jobRoutes,
  alertRoutes,
];

/** In the order they run. */
export const sweeps: Sweep[] = [
  expireOffers,
  dropUnusedPhotos,
  forgetOldCodes,
  forgetOldSessions,
  forgetOldAllowances,
  sendAlertSms,
];
