export { Card } from './Card';
export { Row, RowGap } from './Row';
export { Screen } from './Screen';
export { Section } from './Section';
export { useStaleMark } from './StaleMark';
export { SIDE_BY_SIDE_FROM, TwoColumns } from './TwoColumns';
