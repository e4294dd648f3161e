import { useQuery } from '@tanstack/react-query';
import { StyleSheet, Text } from 'react-native';
import { z } from 'zod';

const REFETCH_INTERVAL_MS = 2000;

const latestCodeSchema = z.object({ email: z.string(), code: z.string() });

async function fetchLatestCode(apiUrl: string): Promise<string> {
  const response = await fetch(`${apiUrl}/dev/latest-code`);
  const latestCode = latestCodeSchema.safeParse(response.ok ? await response.json() : null).data;
  return latestCode ? `${latestCode.code} (${latestCode.email})` : 'none sent yet';
}

export function LatestSignInCode({ apiUrl }: { apiUrl: string }) {
  const { data = '…', isError } = useQuery({
    queryKey: ['dev', 'latestCode', apiUrl],
    queryFn: () => fetchLatestCode(apiUrl),
    refetchInterval: REFETCH_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
    throwOnError: false,
  });
  return (
    <Text selectable style={styles.text}>
      Sign-in code: {isError ? `${apiUrl} is unreachable` : data}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { color: '#FFFFFF', fontSize: 14 },
});
