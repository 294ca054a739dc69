import { Router } from 'express';
import { handleRecordWrite } from '../../../../http/handlers.js';
import { trainingTopicType } from './queries.js';
import { deleteTrainingTopic, saveTrainingTopic } from './service.js';

export const trainingTopicRouter = Router();

trainingTopicRouter.put('/training-topics/:id', handleRecordWrite(trainingTopicType, saveTrainingTopic));
trainingTopicRouter.delete('/training-topics/:id', handleRecordWrite(trainingTopicType, deleteTrainingTopic));
