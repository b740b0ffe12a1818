import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/metrics';
import { layout } from '../Basics/layout';
import { ErrorText } from '../Feedback/ErrorText';
import { useStyles } from './Page.styles';
import { PageHeader, type PageHeaderProps } from './PageHeader';

interface Props extends Omit<PageHeaderProps, 'onBack'> {
  children: ReactNode;
  /** The main actions. They stay in view, above the keyboard and the home bar. */
  footer?: ReactNode;
  footerError?: string;
}

/** A screen above the tabs: a header with Back, scrolling content and a footer. */
export const Page = ({ children, footer, footerError, ...header }: Props) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const clearOfHomeBar = { paddingBottom: bottom + SPACE.gap };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={layout.fill}
    >
      <PageHeader {...header} onBack={navigation.goBack} />
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.page, !footer && clearOfHomeBar]}
      >
        {children}
      </ScrollView>
      {!!footer && (
        <View style={[styles.footer, clearOfHomeBar]}>
          <ErrorText message={footerError} />
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};
