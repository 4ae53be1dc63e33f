export { Card } from './Card';
export { Row, RowGap } from './Row';
export { Screen } from './Screen';
export { Section } from './Section';
export { useStaleMark } from './StaleMark';
