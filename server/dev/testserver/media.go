package testserver

import (
	"bytes"
	"crypto/rand"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"laydown/server/internal/api"
)

// File signatures from which the server detects a format.
const (
	JPEGSignature = "\xff\xd8\xff\xe0\x00\x10JFIF\x00"
	MP4Signature  = "\x00\x00\x00\x18ftypmp42\x00\x00\x00\x00mp42isom"
)

// Media is a file to upload.
type Media struct {
	api.MediaReservation
	Content []byte
}

// NewMedia returns a file that starts with signature and continues with random bytes.
func NewMedia(catchID uuid.UUID, mediaType api.MediaType, signature string, sizeBytes int64) Media {
	content := make([]byte, sizeBytes)
	// Zeros in the range that detection reads cannot match another format by chance.
	rand.Read(content[min(sizeBytes, 4096):])
	copy(content, signature)
	return Media{api.MediaReservation{ID: uuid.New(), CatchID: catchID, MediaType: mediaType, SizeBytes: sizeBytes}, content}
}

// NewPhoto returns a small JPEG photo.
func NewPhoto(catchID uuid.UUID) Media {
	return NewMedia(catchID, api.MediaTypePhoto, JPEGSignature, 20_000)
}

// NewClip returns an MP4 action-camera clip.
func NewClip(catchID uuid.UUID, sizeBytes int64) Media {
	return NewMedia(catchID, api.MediaTypeActionCamera, MP4Signature, sizeBytes)
}

// NewUploadRequest returns a POST /media request that streams content.
func (c *Client) NewUploadRequest(reservation api.MediaReservation, content io.Reader) *http.Request {
	c.t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	for name, value := range map[string]string{
		"id": reservation.ID.String(), "catchId": reservation.CatchID.String(),
		"mediaType": string(reservation.MediaType), "sizeBytes": strconv.FormatInt(reservation.SizeBytes, 10),
	} {
		require.NoError(c.t, form.WriteField(name, value))
	}
	_, err := form.CreateFormFile("file", "upload.jpg")
	require.NoError(c.t, err)
	contentOffset := buffer.Len()
	require.NoError(c.t, form.Close())

	header, trailer := buffer.Bytes()[:contentOffset], buffer.Bytes()[contentOffset:]
	request := c.NewRequest(http.MethodPost, "/media", io.MultiReader(bytes.NewReader(header), content, bytes.NewReader(trailer)))
	request.Header.Set("Content-Type", form.FormDataContentType())
	return request
}

// UploadMedia calls POST /media.
func (c *Client) UploadMedia(media Media) Response {
	c.t.Helper()
	return c.SendRequest(c.NewUploadRequest(media.MediaReservation, bytes.NewReader(media.Content)))
}

// CreateUpload calls POST /media/uploads.
func (c *Client) CreateUpload(media Media) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, "/media/uploads", media.MediaReservation)
}

// PutPart sends one 8 MiB part of the file's content.
func (c *Client) PutPart(media Media, partNumber int) Response {
	c.t.Helper()
	part := slices.Collect(slices.Chunk(media.Content, 8<<20))[partNumber-1]
	return c.SendRequest(c.NewPartRequest(media, partNumber, bytes.NewReader(part)))
}

// NewPartRequest returns a PUT /media/uploads/{id}/parts/{partNumber} request.
func (c *Client) NewPartRequest(media Media, partNumber int, content io.Reader) *http.Request {
	c.t.Helper()
	return c.NewRequest(http.MethodPut, fmt.Sprintf("/media/uploads/%s/parts/%d", media.ID, partNumber), content)
}

// CompleteUpload calls POST /media/uploads/{id}/complete.
func (c *Client) CompleteUpload(media Media) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodPost, fmt.Sprintf("/media/uploads/%s/complete", media.ID), nil)
}

// DownloadMedia calls GET /media/{key}.
func (c *Client) DownloadMedia(key string) Response {
	c.t.Helper()
	return c.SendJSON(http.MethodGet, "/media/"+key, nil)
}

// RequireMediaKey returns the key of a response that must report a stored item.
func (r Response) RequireMediaKey() string {
	r.t.Helper()
	return DecodeBody[api.StoredMedia](r, http.StatusCreated).Key
}

// PullCatch returns one catch with its server-owned fields.
func (c *Client) PullCatch(id uuid.UUID) api.Catch {
	c.t.Helper()
	catches := c.PullAll().Catches
	index := slices.IndexFunc(catches, func(catch api.Catch) bool { return catch.ID == id })
	require.NotEqual(c.t, -1, index, "catch %s was not pulled", id)
	return catches[index]
}
