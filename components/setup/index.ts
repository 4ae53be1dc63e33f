export { HeadStartButton } from './HeadStartButton';
export { SeatsLayout } from './SeatsLayout';
export { SERVE_ICONS, ServeChoices, ServePicker } from './ServePicker';
export { SetupPickers } from './SetupPickers';
export { seatOptions, SIDE_COLORS, sideOptions } from './sides';
export { SportSwitch } from './SportSwitch';
