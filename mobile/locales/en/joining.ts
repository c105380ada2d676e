export default {
  photo: {
    cameraDenied: 'This app may not use the camera. Allow it in your phone’s settings.',
    openSettings: 'Open settings',
    notAPhoto: 'That is not a photo, or it is damaged. Try another one.',
    tooBig: 'That photo is too big. Use one under 5 MB and 25 megapixels.',
  },
};
