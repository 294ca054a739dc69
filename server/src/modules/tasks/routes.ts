import { Router } from 'express';
import { handleRecordWrite } from '../../http/handlers.js';
import { taskType } from './queries.js';
import { completeTask, deleteTask, reopenTask, saveTask } from './service.js';

export const taskRouter = Router();

taskRouter.put('/tasks/:id', handleRecordWrite(taskType, saveTask));
taskRouter.delete('/tasks/:id', handleRecordWrite(taskType, deleteTask));
taskRouter.post('/tasks/:id/complete', handleRecordWrite(taskType, completeTask));
taskRouter.post('/tasks/:id/reopen', handleRecordWrite(taskType, reopenTask));
