import { z } from 'zod';
import {
  createCallbackSchema,
  defineMethod,
  defineNoOp,
  EVENT_EMITTER_METHODS,
} from '../native-method';

const tagSchema = z.int();
const configSchema = z.looseObject({ toValue: z.number().optional() });

/** The native driver of React Native's Animated. An animation ends as soon as it starts. */
export function createAnimatedModule(): object {
  return {
    ...EVENT_EMITTER_METHODS,
    startAnimatingNode: defineMethod(
      [tagSchema, tagSchema, configSchema, createCallbackSchema<[object]>()],
      (_animationId, _nodeTag, { toValue }, onEnd) =>
        onEnd({ finished: true, value: toValue }),
    ),
    getValue: defineNoOp([tagSchema, createCallbackSchema()]),
    startOperationBatch: defineNoOp([]),
    finishOperationBatch: defineNoOp([]),
    createAnimatedNode: defineNoOp([tagSchema, configSchema]),
    updateAnimatedNodeConfig: defineNoOp([tagSchema, configSchema]),
    dropAnimatedNode: defineNoOp([tagSchema]),
    connectAnimatedNodes: defineNoOp([tagSchema, tagSchema]),
    disconnectAnimatedNodes: defineNoOp([tagSchema, tagSchema]),
    connectAnimatedNodeToView: defineNoOp([tagSchema, tagSchema]),
    disconnectAnimatedNodeFromView: defineNoOp([tagSchema, tagSchema]),
    restoreDefaultValues: defineNoOp([tagSchema]),
    setAnimatedNodeValue: defineNoOp([tagSchema, z.number()]),
    stopAnimation: defineNoOp([tagSchema]),
    startListeningToAnimatedNodeValue: defineNoOp([tagSchema]),
    stopListeningToAnimatedNodeValue: defineNoOp([tagSchema]),
    addAnimatedEventToView: defineNoOp([tagSchema, z.string(), configSchema]),
    removeAnimatedEventFromView: defineNoOp([tagSchema, z.string(), tagSchema]),
  };
}
