package media

import (
	"context"
	"errors"
	"io"
	"net/http"
	"path"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"laydown/server/internal/api"
	"laydown/server/internal/apierror"
	"laydown/server/internal/objectstore"
	"laydown/server/internal/requestctx"
)

// Handler serves /media.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UploadMedia implements POST /media.
func (h *Handler) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	reservation, content, err := readUploadForm(request.Body)
	if err != nil {
		return nil, err
	}
	key, err := h.service.uploadItem(ctx, requestctx.GetUserID(ctx), reservation, content)
	// A refused clip is not read, so that its refusal does not wait for up to 500 MB.
	if err == nil || reservation.SizeBytes <= maxImageBytes {
		discardRequestBody(ctx, reservation.SizeBytes)
	}
	if err != nil {
		return nil, mapStoreError(err)
	}
	return api.UploadMedia201JSONResponse{StoredMediaJSONResponse: api.StoredMediaJSONResponse{Key: key}}, nil
}

// CreateUpload implements POST /media/uploads.
func (h *Handler) CreateUpload(ctx context.Context, request api.CreateUploadRequestObject) (api.CreateUploadResponseObject, error) {
	item, err := h.service.reserveItem(ctx, requestctx.GetUserID(ctx), *request.Body, true)
	if err != nil {
		return nil, err
	}
	state, err := h.service.getUploadState(ctx, item)
	if err != nil {
		return nil, err
	}
	return api.CreateUpload201JSONResponse{UploadStateJSONResponse: api.UploadStateJSONResponse(state)}, nil
}

// GetUpload implements GET /media/uploads/{id}.
func (h *Handler) GetUpload(ctx context.Context, request api.GetUploadRequestObject) (api.GetUploadResponseObject, error) {
	item, err := h.findCallerItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	state, err := h.service.getUploadState(ctx, item)
	if err != nil {
		return nil, err
	}
	return api.GetUpload200JSONResponse{UploadStateJSONResponse: api.UploadStateJSONResponse(state)}, nil
}

// PutUploadPart implements PUT /media/uploads/{id}/parts/{partNumber}.
func (h *Handler) PutUploadPart(ctx context.Context, request api.PutUploadPartRequestObject) (api.PutUploadPartResponseObject, error) {
	defer discardRequestBody(ctx, partSizeBytes)

	item, err := h.findCallerItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	if err := h.service.putPart(ctx, item, request.PartNumber, request.Body); err != nil {
		return nil, mapStoreError(err)
	}
	return api.PutUploadPart204Response{}, nil
}

// CompleteUpload implements POST /media/uploads/{id}/complete.
func (h *Handler) CompleteUpload(ctx context.Context, request api.CompleteUploadRequestObject) (api.CompleteUploadResponseObject, error) {
	item, err := h.findCallerItem(ctx, request.ID)
	if err != nil {
		return nil, err
	}
	key, err := h.service.completeUpload(ctx, item)
	if err != nil {
		return nil, mapStoreError(err)
	}
	return api.CompleteUpload201JSONResponse{StoredMediaJSONResponse: api.StoredMediaJSONResponse{Key: key}}, nil
}

// DeleteMedia implements DELETE /media/{key}.
func (h *Handler) DeleteMedia(ctx context.Context, request api.DeleteMediaRequestObject) (api.DeleteMediaResponseObject, error) {
	if err := h.service.deleteItem(ctx, requestctx.GetUserID(ctx), parseItemID(request.Key)); err != nil {
		return nil, err
	}
	return api.DeleteMedia204Response{}, nil
}

// DownloadMedia implements GET /media/{key}.
func (h *Handler) DownloadMedia(ctx context.Context, request api.DownloadMediaRequestObject) (api.DownloadMediaResponseObject, error) {
	item, err := h.findCallerItem(ctx, parseItemID(request.Key))
	if err != nil {
		return nil, err
	}
	if item.Key == nil || *item.Key != request.Key {
		return nil, errItemNotFound
	}
	content, err := h.service.store.OpenObject(ctx, item.ObjectKey)
	if err != nil {
		return nil, mapStoreError(err)
	}
	return downloadResponse{request: requestctx.GetRequest(ctx), item: item, content: content}, nil
}

func (h *Handler) findCallerItem(ctx context.Context, id uuid.UUID) (mediaItem, error) {
	return findItem(ctx, h.service.pool, requestctx.GetUserID(ctx), id)
}

// discardRequestBody reads up to maxBytes of what is unread. A client that reads the response only
// after sending the body would see an early response as a connection reset, and retry forever.
func discardRequestBody(ctx context.Context, maxBytes int64) {
	_, _ = io.CopyN(io.Discard, requestctx.GetRequest(ctx).Body, maxBytes)
}

// parseItemID accepts a key or a bare ID. For other text it returns the nil UUID, which no item has.
func parseItemID(key string) uuid.UUID {
	id, err := uuid.Parse(strings.TrimSuffix(key, path.Ext(key)))
	if err != nil {
		return uuid.Nil
	}
	return id
}

// mapStoreError keeps the code of an error in the request body, which the store's client also
// reports as its own failure.
func mapStoreError(err error) error {
	_, hasCode := errors.AsType[*apierror.Error](err)
	_, isBodyTooLarge := errors.AsType[*http.MaxBytesError](err)
	switch {
	case hasCode || isBodyTooLarge:
		return err
	case errors.Is(err, objectstore.ErrNotFound):
		return apierror.Wrap(err, api.ErrorCodeNotFound, "the object store does not hold the media item")
	case errors.Is(err, objectstore.ErrUnavailable):
		return apierror.Wrap(err, api.ErrorCodeUnavailable, "the object store is temporarily unavailable")
	}
	return err
}

// downloadResponse replaces the generated responses, which cannot answer Range requests.
type downloadResponse struct {
	request *http.Request
	item    mediaItem
	content io.ReadSeekCloser
}

func (r downloadResponse) VisitDownloadMediaResponse(w http.ResponseWriter) error {
	defer r.content.Close()
	w.Header().Set("Content-Type", getContentType(*r.item.Key))
	w.Header().Set("ETag", strconv.Quote(path.Base(r.item.ObjectKey)))
	http.ServeContent(w, r.request, "", time.Time{}, r.content)
	return nil
}
