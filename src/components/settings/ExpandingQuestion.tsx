import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { ChevronDownIcon, ChevronUpIcon } from '../ui/icons';

export function ExpandingQuestion({ question, answer }: { question: string; answer: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[54px] flex-row items-center gap-3 px-3.5 py-3 active:bg-muted"
      >
        <AppText variant="rowTitle" tone={isExpanded ? 'accent' : 'foreground'} className="flex-1">
          {question}
        </AppText>
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={18} tone="muted-foreground" />
      </Pressable>
      {isExpanded && (
        <AppText tone="muted-foreground" className="px-3.5 pb-4">
          {answer}
        </AppText>
      )}
    </View>
  );
}
