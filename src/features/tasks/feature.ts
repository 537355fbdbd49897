import type { Feature } from '../../routes/screens';
import { SeriesRepairJob } from './SeriesRepairJob';
import { TaskDetailScreen } from './TaskDetailScreen';
import { TaskFormScreen } from './TaskFormScreen';
import { TaskListScreen } from './TaskListScreen';

export const tasksFeature: Feature = {
  screens: { TaskList: TaskListScreen, TaskDetail: TaskDetailScreen },
  sheets: { TaskForm: TaskFormScreen },
  databaseJobs: [SeriesRepairJob],
};
