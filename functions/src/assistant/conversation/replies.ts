import type {
  AssistantChoice,
  AssistantReply,
  AssistantRequest,
  QuestionKey,
  StatementKey,
} from '@aljihu/contracts';

export interface Question {
  key: QuestionKey;
  choices: AssistantChoice[];
  parameters?: AssistantReply['parameters'];
}

/** The value of one detail of a request, or the question that the user must answer first. */
export type Resolution<Value> = { value: Value; question?: undefined } | { question: Question };

export function createStatement(
  key: StatementKey,
  fields: Partial<Pick<AssistantReply, 'parameters' | 'item' | 'transactions'>> = {},
): AssistantReply {
  return {
    key,
    parameters: {},
    openQuestion: null,
    choices: [],
    item: null,
    transactions: [],
    ...fields,
  };
}

export function askQuestion(
  request: AssistantRequest,
  { key, choices, parameters = {} }: Question,
): AssistantReply {
  return { key, parameters, openQuestion: { key, request }, choices, item: null, transactions: [] };
}
