export { SortableList as DragList } from './SortableList';
