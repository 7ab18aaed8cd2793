import type { Post } from '@brf/contract/modules/forum';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Touchable } from '../../ui/buttons/touchable.tsx';
import { Card } from '../../ui/layout.tsx';
import { spacing } from '../../ui/theme.ts';
import { PostByline, PostPhotos, PostReactionBar, PostText } from './post-parts.tsx';

export function PostCard({ post }: { post: Post }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Touchable
        onPress={() => navigation.navigate('Post', { postId: post.id })}
        style={{ gap: spacing.md }}
      >
        <PostByline post={post} />
        <PostText post={post} maxLineCount={6} />
      </Touchable>
      <PostPhotos post={post} />
      <PostReactionBar post={post} />
    </Card>
  );
}
