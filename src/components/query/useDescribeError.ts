import { describeEngineError, type ErrorDescription } from '@/engine/describeEngineError';
import { EngineError } from '@/engine/EngineError';
import { maskProblemAmounts } from '@/model/parsing/maskProblemAmounts';
import { MASKED_AMOUNT, useAmountFormat } from '../AmountFormat';

function describeMaskedError({ kind, details }: EngineError): ErrorDescription {
  const problems = details.problems?.map((problem) => maskProblemAmounts(problem, MASKED_AMOUNT));
  return describeEngineError(new EngineError(kind, { ...details, problems }));
}

/** `describeEngineError` under Hide amounts: a validation error can quote a balance. */
export function useDescribeError(): (error: EngineError) => ErrorDescription {
  return useAmountFormat().isMasked ? describeMaskedError : describeEngineError;
}
