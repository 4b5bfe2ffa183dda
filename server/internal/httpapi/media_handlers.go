package httpapi

import (
	"context"
	"io"
	"mime/multipart"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/google/uuid"

	"snaglens/server/api"
	"snaglens/server/internal/apierror"
	"snaglens/server/internal/media"
	"snaglens/server/internal/model"
)

const (
	maxUploadFieldCount = 8
	maxUploadFieldBytes = 64
)

func (s *server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	upload, err := parseUpload(request.Body)
	if err != nil {
		return nil, err
	}
	upload.UserID = getUserID(ctx)
	result, err := s.Media.Upload(ctx, upload)
	switch {
	case err != nil:
		return nil, err
	case result.BlobKey == "":
		return api.UploadMedia202JSONResponse{ReceivedBytes: result.ReceivedBytes}, nil
	default:
		return api.UploadMedia201JSONResponse{BlobKey: result.BlobKey}, nil
	}
}

func (s *server) GetMedia(ctx context.Context, request api.GetMediaRequestObject) (api.GetMediaResponseObject, error) {
	blob, err := s.Media.FindForMember(ctx, getUserID(ctx), request.BlobKey)
	if err != nil {
		return nil, err
	}
	response := blobResponse{request: getGinContext(ctx).Request, blob: blob}
	if size := request.Params.Size; size != nil {
		response.blob.MimeType = "image/jpeg"
		response.file, err = s.Media.OpenBlobRendition(ctx, blob, *size)
	} else {
		response.file, err = s.Media.OpenBlob(blob)
	}
	return response, err
}

// blobResponse serves a file with range support, in a way that no browser will execute.
type blobResponse struct {
	request *http.Request
	blob    model.Blob
	file    *os.File
}

func (r blobResponse) VisitGetMediaResponse(writer http.ResponseWriter) error {
	defer r.file.Close()
	header := writer.Header()
	header.Set("Content-Type", r.blob.MimeType)
	header.Set("Content-Security-Policy", "default-src 'none'; sandbox")
	if !r.blob.IsImage {
		header.Set("Content-Disposition", "attachment")
	}
	http.ServeContent(writer, r.request, "", time.Time{}, r.file)
	return nil
}

// parseUpload reads the fields that precede the file and leaves the file's content unread.
func parseUpload(reader *multipart.Reader) (media.Upload, error) {
	fields, file, err := readUploadFields(reader)
	if err != nil {
		return media.Upload{}, err
	}
	upload := media.Upload{Content: file}
	if upload.OrgID, err = uuid.Parse(fields["orgId"]); err != nil {
		return upload, apierror.InvalidRequest("orgId must be a UUID and must precede file.")
	}
	if fields["uploadId"] == "" && fields["offset"] == "" && fields["totalSize"] == "" {
		return upload, nil
	}
	upload.Part = &media.Part{}
	if upload.Part.UploadID, err = uuid.Parse(fields["uploadId"]); err != nil {
		return upload, apierror.InvalidRequest("uploadId must be a UUID.")
	}
	if upload.Part.Offset, err = strconv.ParseInt(fields["offset"], 10, 64); err != nil {
		return upload, apierror.InvalidRequest("offset must be an integer.")
	}
	if upload.Part.TotalSize, err = strconv.ParseInt(fields["totalSize"], 10, 64); err != nil {
		return upload, apierror.InvalidRequest("totalSize must be an integer.")
	}
	return upload, nil
}

func readUploadFields(reader *multipart.Reader) (map[string]string, io.Reader, error) {
	fields := map[string]string{}
	for range maxUploadFieldCount {
		part, err := reader.NextPart()
		if err != nil {
			return nil, nil, apierror.InvalidRequest("file is required.").WithCause(err)
		}
		if part.FormName() == "file" {
			return fields, part, nil
		}
		value, err := io.ReadAll(io.LimitReader(part, maxUploadFieldBytes))
		if err != nil {
			return nil, nil, apierror.InvalidRequest("The multipart body is incomplete.").WithCause(err)
		}
		fields[part.FormName()] = string(value)
	}
	return nil, nil, apierror.InvalidRequest("Too many fields precede file.")
}
