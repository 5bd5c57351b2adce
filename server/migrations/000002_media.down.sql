DROP TABLE media_parts, media;
