export { SeatsLayout } from './SeatsLayout';
export { ServeChoices, ServePicker } from './ServePicker';
export { SetupPickers } from './SetupPickers';
export { seatOptions, SIDE_COLORS, sideOptions, type Players } from './sides';
export { SportSwitch } from './SportSwitch';
