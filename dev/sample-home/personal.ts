import { folder, megabytes, numbers, spread, type SampleFile } from './layout';

const lisbon = Object.fromEntries(
  numbers(2041, 4).map((number, at) => [`IMG_${number}.jpg`, megabytes(1.6 + at * 0.3, number)]),
);
const handbook = megabytes(5, 'handbook');
const talk = megabytes(7, 'talk');

/** Documents, media and downloads: a large file, two sets of duplicate files and a duplicate folder. */
export const personal: SampleFile[] = [
  ...folder('Documents', 130, {
    'Handbook.pdf': handbook,
    'Résumé.pdf': megabytes(0.3),
    'Taxes/Steuererklärung 2024.pdf': megabytes(1.4),
    '旅行の計画.md': '# 京都\n',
    'عقد الإيجار.pdf': megabytes(0.7),
  }),
  ...folder('Desktop', 3, { 'Screenshot.png': megabytes(1.1), 'To do.txt': 'Free up some space\n' }),
  ...folder('Downloads', 64, {
    'map-tiles-europe.zip': megabytes(104),
    'Sketchpad-4.2.1.dmg': megabytes(7.5),
    'Handbook.pdf': handbook,
    'Handbook (1).pdf': handbook,
    'Conference talk.mp4': talk,
    'fonts.zip.crdownload': megabytes(2),
  }),
  ...folder('Downloads/Lisboa', 180, lisbon),
  ...folder('Pictures/Lisboa', 200, lisbon),
  ...folder('Pictures/Garden 🌱', 35, spread('IMG_*.heic', numbers(3310, 5), 6)),
  ...folder('Movies', 150, { 'Conference talk.mp4': talk, 'Birthday.mov': megabytes(16) }),
  ...folder('Music/Demos', 320, spread('*.m4a', ['Übermorgen', 'Night drive', 'Sketch 3'], 5)),
  ...folder('.ssh', 400, { config: 'Host *\n  AddKeysToAgent yes\n' }),
];
