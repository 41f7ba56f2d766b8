import type { Option } from '@/components/ui/choice';
import { failureText } from '@/components/ui/states';
import { useStaff } from '@/store/patients/endpoints';

export function useAssistantOptions(): { options: Option<string>[]; error: string | undefined } {
  const { data = [], error } = useStaff('assistant');
  return {
    options: data.map(({ id, display_name }) => ({ value: id, label: display_name })),
    error: failureText(error),
  };
}
