/** A compressed JPEG on this device. Its uri can be shown in an Image and kept in a draft. */
export type Photo = { uri: string };

export type PhotoSource = 'camera' | 'selfie' | 'gallery';

export type PhotoProblem = 'cameraDenied' | 'notAPhoto' | 'tooBig';
