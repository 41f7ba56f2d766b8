export { ArticleScreen as default } from '@/components/information/article-screen';
