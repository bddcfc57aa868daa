import { z } from 'zod';
import { FEEDBACK_CATEGORIES, FEEDBACK_LENGTH, isFeedbackText, isReplyAddress, LONGEST_DEVICE_TEXT } from '../feedback';
import { idSchema, textSchema } from './basics.schema';

export const feedbackSchema = z
    .object({
        id: idSchema.optional().describe('Made by the sender, so that the same message sent again is stored once'),
        category: z.enum(FEEDBACK_CATEGORIES),
        text: z.string().trim().refine(isFeedbackText, `must be ${FEEDBACK_LENGTH.min} to ${FEEDBACK_LENGTH.max} characters`),
        replyTo: z.string().refine(isReplyAddress, 'must be an email address').nullish(),
        appVersion: textSchema(LONGEST_DEVICE_TEXT),
        device: textSchema(LONGEST_DEVICE_TEXT),
    })
    .meta({ id: 'Feedback' });

export type Feedback = z.infer<typeof feedbackSchema>;
