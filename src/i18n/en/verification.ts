import { defineStrings } from '..';

export const verificationStrings = defineStrings('verification', {
  title: 'Verification',
  skip: 'Skip for now',
  done: 'Continue',
  none: {
    title: 'Show that it’s really you',
    message:
      'Take a selfie, and our staff compare it with your photos. Verified members get a badge and come first in People. The selfie is then deleted.',
  },
  pending: {
    title: 'Verification pending',
    message: 'Staff will compare your selfie with your photos. You’ll get a notice.',
  },
  verified: { title: 'You are verified', message: 'Your badge shows beside your name.' },
  rejected: {
    title: 'Selfie rejected',
    message: 'We couldn’t match it to your photos. Try again in good light, with your whole face in view.',
  },
  start: 'Open the camera',
  again: 'Take another selfie',
  guide:
    'Fit your face in the circle, with nobody else in view. The selfie goes straight to our staff, and nobody else sees it.',
  shoot: 'Take selfie',
  failed: 'The camera didn’t take a picture. Try again.',
  denied: {
    title: 'The camera is off for Local Plans',
    message: 'Verification needs it. Allow the camera in Settings, then come back.',
    inBrowser: 'Verification needs it. Allow the camera in this site’s settings, beside the address bar.',
    action: 'Open Settings',
    retry: 'Try again',
  },
});
